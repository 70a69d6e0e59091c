export const JOB_ERROR_MESSAGES: Record<string, string> = {
  driver_unavailable: 'That driver is no longer active. Choose another.',
  invalid_job_transition: 'This job has changed, so that can’t be done anymore.',
  oversize_not_acknowledged: 'This load is oversize and no permit covers it. Check the warning.',
  stale_version:
    'Someone else changed this job. Their changes are filled in and yours are kept. Check them, then save again.',
};
