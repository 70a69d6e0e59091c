"""The API server and background worker of Winchline."""
