"""Ringmark's subscription server."""
