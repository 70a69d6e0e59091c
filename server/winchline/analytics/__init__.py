"""Company figures over a date range."""
