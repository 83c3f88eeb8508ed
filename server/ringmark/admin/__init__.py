"""The operator console, under /admin."""
