import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RadioSurface } from '../../components/inputs/RadioSurface';
import { Icon } from '../../components/text/Icon';
import { Typography } from '../../components/text/Typography';
import { RADIUS, SPACING } from '../../constants/layout';
import type { Product, ProductId } from '../../services/billing/billing';

interface ProductOptionsProps {
  products: Product[];
  selectedId: ProductId;
  onSelect(productId: ProductId): void;
}

const PAYMENTS_PER_YEAR: Record<ProductId, number> = { starter_monthly: 12, starter_yearly: 1 };

function getAnnualCost(product: Product): number {
  return product.price * PAYMENTS_PER_YEAR[product.id];
}

export function ProductOptions({
  products,
  selectedId,
  onSelect,
}: ProductOptionsProps): ReactElement {
  const { t } = useTranslation();
  const sortedProducts = [...products].sort(
    (first, second) => getAnnualCost(first) - getAnnualCost(second),
  );
  const highestCost = Math.max(...products.map(getAnnualCost));

  return (
    <View role="radiogroup" style={styles.list}>
      {sortedProducts.map(product => {
        const { id, price, currency } = product;
        const isSelected = id === selectedId;
        const percent = Math.round(100 * (1 - getAnnualCost(product) / highestCost));
        return (
          <RadioSurface
            key={id}
            isSelected={isSelected}
            onPress={() => onSelect(id)}
            style={styles.option}
          >
            <Icon
              source={isSelected ? CircleDot : Circle}
              color={isSelected ? 'success' : 'textSecondary'}
            />
            <View style={styles.text}>
              <View>
                <Typography variant="row" font="medium">
                  {t(`plan.products.${id}`)}
                </Typography>
                {percent > 0 && (
                  <Typography variant="caption" color="success">
                    {t('plan.saving', { percent })}
                  </Typography>
                )}
              </View>
              <Typography variant="heading">{t('plan.price', { price, currency })}</Typography>
            </View>
          </RadioSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  option: { borderRadius: RADIUS.card, gap: SPACING.md, minHeight: 72, padding: 14 },
  text: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
