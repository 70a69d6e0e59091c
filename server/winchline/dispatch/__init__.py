"""The job workflow, the Board and job detail."""
