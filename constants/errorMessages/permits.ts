export const PERMIT_ERROR_MESSAGES: Record<string, string> = {
  blanket_unavailable: 'The blanket permit is off or doesn’t cover this load.',
  invalid_pdf: 'That file isn’t a PDF. Choose the permit’s PDF.',
  invalid_permit_transition: 'Someone else just changed this permit. Check its status.',
  permit_required: 'This job still needs this permit.',
};
