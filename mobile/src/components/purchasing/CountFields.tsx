import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField, type Bound } from '@/components/form/Fields';
import { lineFields } from './LineFrame';

/** Packs and loose units, or units alone. `name` holds a `typedCount`. */
export function CountFields<V extends FieldValues, O>({
  form,
  name,
  inPacks,
}: Bound<V, O> & { inPacks: boolean }) {
  const { t } = useTranslation();
  const shared = { form, placeholder: '0', ...(inPacks ? lineFields.count : lineFields.loneCount) };
  return (
    <>
      {inPacks && <NumberField {...shared} name={`${name}.packs` as Path<V>} label={t('Packs')} />}
      <NumberField
        {...shared}
        name={`${name}.looseUnits` as Path<V>}
        label={inPacks ? t('Loose') : t('Units')}
      />
    </>
  );
}
