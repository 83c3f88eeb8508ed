"""What the routes of the HTTP API share, and the routes that belong to no feature."""
