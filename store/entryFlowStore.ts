import { create } from 'zustand';

export type CompanyChoice = 'join' | 'create';

interface EntryFlowState {
  /** Chosen on the sign-in screen, and acted on once the account exists. */
  companyChoice: CompanyChoice;
  /** Opened on top of the home screen once the user has a role and the app is unlocked. */
  pendingPath: string | null;
}

export const useEntryFlowStore = create<EntryFlowState>(() => ({
  companyChoice: 'join',
  pendingPath: null,
}));
