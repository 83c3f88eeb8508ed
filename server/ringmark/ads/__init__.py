"""Sponsor banners."""
