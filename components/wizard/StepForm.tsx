import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FormContainer } from '../ui/FormContainer';
import type { AcceptWizardState } from './useAcceptWizard';

interface StepFormProps {
  wizard: AcceptWizardState;
  footer: ReactNode;
  children: ReactNode;
}

/** A step that ends with the oversize warning, and scrolls to it when the step is refused. */
export function StepForm({ wizard, footer, children }: StepFormProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const shouldRevealWarning = wizard.error !== undefined && wizard.notice !== null;

  useEffect(() => {
    if (!shouldRevealWarning) {
      return;
    }
    // Waits a frame, because the error makes the footer taller and the scroll view shorter.
    const frameId = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [shouldRevealWarning]);

  return (
    <FormContainer scrollRef={scrollRef} error={wizard.error} footer={footer}>
      {children}
    </FormContainer>
  );
}
