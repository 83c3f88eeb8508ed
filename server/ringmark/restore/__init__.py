"""Restoring a subscription on another install with a mailed code."""
