"""Subscription records, their synchronisation with the stores, and entitlements."""
