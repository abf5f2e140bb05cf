import { distinctName } from '@point-sale/core/access/names';
import { approversIn, verifyApprover } from '@point-sale/till/sales/approve';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PinPad } from '@/components/shared/PinPad';
import { ChipGroup } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useScanning } from './useScanning';

interface ManagerPromptProps {
  /** What the manager is asked to allow. */
  request: string[];
  onApproved: (approverId: string) => void;
  onClose: () => void;
}

export function ManagerPrompt({ request, onApproved, onClose }: ManagerPromptProps) {
  const { t } = useTranslation();
  const { operator, users } = useShop();
  const scan = useScanning();
  const options = approversIn(users, operator.storeId)
    .sort((a, b) => a.role.localeCompare(b.role) || a.displayName.localeCompare(b.displayName))
    .map((user) => ({ value: user.id, label: distinctName(user, users) }));
  const [approverId, setApproverId] = useState(options[0]?.value ?? '');
  return (
    <Sheet title={t('Manager approval')} onClose={onClose}>
      <View>
        {request.map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
      </View>
      <ChipGroup scroll label={t('Manager')} options={options} value={approverId} onChange={setApproverId} />
      <PinPad
        key={approverId}
        label={t('Manager PIN')}
        onScan={(code) => {
          // The manager must see the cart as it is approved.
          onClose();
          scan(code);
        }}
        submitLabel={t('Approve')}
        onSubmit={(pin) => verifyApprover(operator, approverId, pin).then(() => onApproved(approverId))}
      />
    </Sheet>
  );
}
