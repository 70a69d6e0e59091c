import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  shareTicketPdf,
  shareTicketsCsv,
  type TicketReference,
} from '../services/exports/shareExport';
import type { DateRange } from '../utils/dateRanges';
import { useServices } from './useServices';

export function useShareTicket(): UseMutationResult<void, Error, TicketReference> {
  const { device } = useServices();
  return useMutation({ mutationFn: (job: TicketReference) => shareTicketPdf(device, job) });
}

export function useShareTicketsCsv(): UseMutationResult<void, Error, DateRange> {
  const { device } = useServices();
  return useMutation({ mutationFn: (range: DateRange) => shareTicketsCsv(device, range) });
}
