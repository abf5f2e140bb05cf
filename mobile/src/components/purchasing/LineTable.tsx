import type { FieldValues, Path, UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import type { LineFrameProps } from './LineFrame';

/** A tablet shows a document's lines as a table, and a phone each line with its own labels. */
export function useIsTable() {
  const { isTablet, isFlat } = useLayout();
  return isTablet && !isFlat;
}

export const columnWidths = {
  count: 'w-20',
  pack: 'w-[68px]',
  cost: 'w-28 xl:w-36',
  tax: 'w-[72px] xl:w-24',
  amount: 'w-24 xl:w-32',
};
type Column = keyof typeof columnWidths;

const ROW = 'flex-row gap-1 border-b border-rule pl-6 pr-2';
/** An amount that is longer than this is set smaller, to stay in its column. */
const AMOUNT_LENGTH = 9;

/** `buttons` is how many end each line. */
export function TableHeading({ columns, buttons }: { columns: [Column, string][]; buttons: 1 | 2 }) {
  const { t } = useTranslation();
  const label = (text: string, className: string) => (
    <Text key={text} variant="tag" tone="subtle" className={className}>
      {text}
    </Text>
  );
  return (
    <View aria-hidden className={`${ROW} items-end py-1`}>
      {label(t('Product'), 'flex-1')}
      {columns.map(([column, text]) => label(text, columnWidths[column]))}
      {label(t('Amount'), `${columnWidths.amount} text-right`)}
      <View className={buttons === 1 ? 'w-12' : 'w-24'} />
    </View>
  );
}

function LabelledLine({ name, facts, remark, figure, caption, action, children }: LineFrameProps) {
  return (
    <View role="group" aria-label={name} className="border-b border-rule px-4 pb-3 pt-1 md:px-6">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {name}
          </Text>
          <Text variant="figure">{figure}</Text>
        </View>
        {action}
      </View>
      <Text variant="small" tone="subtle">
        {[facts, caption].filter(Boolean).join(' · ')}
      </Text>
      {remark && (
        <Text variant="small" tone={remark.tone}>
          {remark.text}
        </Text>
      )}
      <View className="mt-2 flex-row flex-wrap items-start gap-2">{children}</View>
    </View>
  );
}

/** A line that is being filled in, under a `TableHeading` where there is room for one. */
export function TableLine(props: LineFrameProps) {
  const { name, facts, remark, figure = '', caption, action, children } = props;
  if (!useIsTable()) return <LabelledLine {...props} />;
  return (
    <View role="group" aria-label={name} className={`${ROW} items-start py-px`}>
      <View className="min-h-12 flex-1 justify-center pr-1">
        <Text variant="strong" numberOfLines={2} className="leading-5">
          {name}
        </Text>
        <Text variant="small" tone="subtle" numberOfLines={2} size={12} className="leading-[14px]">
          {facts}
        </Text>
        {remark && (
          <Text variant="small" tone={remark.tone} size={12} className="leading-[14px]">
            {remark.text}
          </Text>
        )}
      </View>
      {children}
      <View className={`${columnWidths.amount} min-h-12 items-end justify-center`}>
        <Text variant="figure" size={figure.length > AMOUNT_LENGTH ? 12 : 16}>
          {figure}
        </Text>
        {!!caption && (
          <Text variant="small" tone="subtle" size={12} className="text-right leading-[14px]">
            {caption}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

/** Gives the props of a line's field. Enter, which a scanner presses too, moves to the field `below` and never submits. */
export function useLineField<Values extends FieldValues>({
  setFocus,
}: {
  setFocus: UseFormSetFocus<Values>;
}) {
  const isTable = useIsTable();
  return (column: Column, below?: Path<Values>) =>
    ({
      hideLabel: isTable,
      className: isTable ? columnWidths[column] : column === 'cost' ? 'w-36 grow' : 'w-20 grow',
      returnKeyType: 'next',
      submitBehavior: 'submit',
      blurOnSubmit: false,
      onSubmitEditing: () => below && setFocus(below, { shouldSelect: true }),
    }) as const;
}
