import type { TopupProduct } from '@qris/core/api/topups';
import {
  normalizeCustomerNumber,
  takesPhoneNumber,
  TOPUP_CATEGORIES,
  type TopupCategory,
} from '@qris/core/rules/customerNumber';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Screen } from '../../ui/Screen';
import { TabRow } from '../../ui/TabRow';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { PhoneProducts } from './PhoneProducts';
import { ProductList } from './ProductList';
import { RecentCustomers } from './RecentCustomers';

export function TopupsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [category, setCategory] = useState<TopupCategory>('credit');
  const [typed, setTyped] = useState('');
  const [isRefused, setIsRefused] = useState(false);

  // The next customer must not find this one's number waiting.
  const hasSold = useNavigationState((state) => state.routes.at(-1)?.name === 'TopupStatus');
  useEffect(() => {
    if (hasSold) setTyped('');
  }, [hasSold]);

  function typeNumber(text: string): void {
    setTyped(text);
    setIsRefused(false);
  }

  function chooseCategory(chosen: TopupCategory): void {
    // A phone number has as many digits as a meter's, so it must not be carried over as one.
    const keepsNumber = chosen === category || (takesPhoneNumber(chosen) && takesPhoneNumber(category));
    if (!keepsNumber) typeNumber('');
    setCategory(chosen);
  }

  function chooseProduct(product: TopupProduct): void {
    const customerNumber = normalizeCustomerNumber(category, typed);
    setIsRefused(customerNumber === null);
    if (customerNumber === null) return;
    Keyboard.dismiss();
    navigation.navigate('ConfirmTopup', { product, customerNumber });
  }

  const categories = TOPUP_CATEGORIES.map((value) => ({ value, label: t(`buyTopup.category.${value}`) }));
  return (
    <Screen scrolls={false}>
      <TabRow choices={categories} value={category} onChange={chooseCategory} />
      <View style={styles.number}>
        <TextField
          label={t(`buyTopup.number.${category}`)}
          value={typed}
          onChangeText={typeNumber}
          error={isRefused ? t(`buyTopup.badNumber.${category}`) : undefined}
          inputMode={takesPhoneNumber(category) ? 'tel' : 'numeric'}
          autoComplete="off"
          selectTextOnFocus
        />
      </View>
      {typed === '' && <RecentCustomers category={category} onChoose={typeNumber} />}
      {takesPhoneNumber(category) ? (
        <PhoneProducts category={category} typed={typed} onChoose={chooseProduct} />
      ) : (
        <ProductList key={category} category={category} onChoose={chooseProduct} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: { paddingHorizontal: space.margin, paddingVertical: space.sm },
});
