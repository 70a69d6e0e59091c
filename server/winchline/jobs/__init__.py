"""Job records and their timeline."""
