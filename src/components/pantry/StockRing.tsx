import { View } from 'react-native';

import { calculateStockFraction, isLowStock, type PantryValues } from '../../domain/pantry';
import { ProgressRing } from '../base/ProgressRing';

/** Decorative: state the stock in text beside it. */
export function StockRing({ stock }: { stock: PantryValues }) {
  return (
    <View aria-hidden>
      <ProgressRing
        fraction={calculateStockFraction(stock)}
        size={32}
        strokeWidth={4}
        color={isLowStock(stock) ? 'carbs' : 'primary'}
      />
    </View>
  );
}
