import type { Drawer } from '@point-sale/till/drawer/drawers';
import { movementLabel } from '@point-sale/till/drawer/summary';
import { useState } from 'react';
import { View } from 'react-native';
import { HeroFigure } from '@/components/reports/HeroFigure';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useShop } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';
import { formatDateTime, formatTime } from '@/lib/dates';
import { CloseDrawer } from './CloseDrawer';
import { MoveCashSheet } from './MoveCashSheet';

export function OpenDrawerView({ drawer }: { drawer: Drawer }) {
  const { opening, movements, isHere } = drawer;
  const { t, formats } = useWording();
  const { timeZone } = useShop().store;
  const [way, setWay] = useState<'in' | 'out' | null>(null);
  const look = { variant: 'outline', className: 'grow' } as const;
  return (
    <>
      <HeroFigure
        label={t('Opening float')}
        value={formats.money(opening.float)}
        caption={`${formatDateTime(opening.at, timeZone)} · ${opening.by}`}
      />
      {isHere && (
        <View className="flex-row flex-wrap gap-2">
          <Button {...look} icon="plus" label={t('Cash in')} onPress={() => setWay('in')} />
          <Button {...look} icon="minus" label={t('Cash out')} onPress={() => setWay('out')} />
        </View>
      )}
      <CloseDrawer drawer={drawer} />
      {movements.length > 0 && (
        <View>
          {movements.map((movement) => (
            <Row
              key={movement.id}
              title={movementLabel(movement, t)}
              subtitle={`${formatTime(movement.at, timeZone)} · ${movement.by}`}
              figure={formats.money(movement.amount)}
            />
          ))}
        </View>
      )}
      {way && <MoveCashSheet way={way} onClose={() => setWay(null)} />}
    </>
  );
}
