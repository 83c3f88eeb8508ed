"""Clients of the app stores."""
