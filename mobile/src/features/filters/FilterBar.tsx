import { INCOME_TYPES, methodSchema, TRANSACTION_TYPES } from '@qris/core/api/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../session/useMember';
import { RadioList, type Choice } from '../../ui/RadioList';
import { space } from '../../ui/theme';
import { DatesPill } from './DatesPill';
import { FilterPill } from './FilterPill';
import type { Filter } from './useFilter';

export function FilterBar({ filter, allowsAnyDate }: { filter: Filter; allowsAnyDate?: boolean }): ReactElement {
  const { t } = useTranslation();
  const types = useMember().role === 'owner' ? TRANSACTION_TYPES : INCOME_TYPES;
  const { choice, choose } = filter;

  return (
    <View style={styles.bar}>
      <DatesPill filter={filter} allowsAnyDate={allowsAnyDate} />
      <OneOrAll
        name={t('filters.method')}
        allLabel={t('filters.methods.all')}
        choices={methodSchema.options.map((value) => ({ value, label: t(`filters.methods.${value}`) }))}
        value={choice.method}
        onChange={(method) => choose({ ...choice, method })}
      />
      <OneOrAll
        name={t('filters.type')}
        allLabel={t('filters.allTypes')}
        choices={types.map((value) => ({ value, label: t(`transactions.type.${value}`) }))}
        value={choice.type}
        onChange={(type) => choose({ ...choice, type })}
      />
    </View>
  );
}

type OneOrAllProps<Value extends string> = {
  name: string;
  allLabel: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

function OneOrAll<Value extends string>({
  name,
  allLabel,
  choices,
  value,
  onChange,
}: OneOrAllProps<Value>): ReactElement {
  return (
    <FilterPill name={name} setting={choices.find((choice) => choice.value === value)?.label}>
      {(close) => (
        <RadioList<Value | 'all'>
          choices={[{ value: 'all', label: allLabel }, ...choices]}
          value={value ?? 'all'}
          onChange={(chosen) => {
            onChange(chosen === 'all' ? undefined : chosen);
            close();
          }}
        />
      )}
    </FilterPill>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
