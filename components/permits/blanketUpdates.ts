import type { BlanketLimits, BlanketState, CompanyUpdate } from '../../services/api/generated';

export function buildBlanketUpdate(
  state: BlanketState,
  isEnabled: boolean,
  limits?: BlanketLimits,
): CompanyUpdate {
  return state === 'TX'
    ? { blanketTX: isEnabled, blanketTXLimits: limits }
    : { blanketNM: isEnabled, blanketNMLimits: limits };
}
