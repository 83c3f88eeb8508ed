"""gunicorn reads this file when it starts in server/. Command-line options override it."""

wsgi_app = "ringmark.wsgi:app"
# Flask-SocketIO needs the threaded worker, in which each open WebSocket holds one thread.
worker_class = "gthread"
workers = 2
threads = 50
