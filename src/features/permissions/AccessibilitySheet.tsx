import { useLingui } from '@lingui/react/macro';
import type { PermissionStatus } from '../../ports/permissions';
import { Sheet } from '../../ui/Sheet';
import { Disclosure } from './Disclosure';
import { ServiceTrouble } from './ServiceTrouble';

interface Props {
  status: PermissionStatus;
  onAgreed?: () => void;
  onClose: () => void;
}

export function AccessibilitySheet({ status, onAgreed, onClose }: Props) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Allow the accessibility service?`} onClose={onClose}>
      <ServiceTrouble status={status} />
      <Disclosure onAgreed={onAgreed} onDeclined={onClose} />
    </Sheet>
  );
}
