import { View } from 'react-native';
import { CartBar } from '@/components/checkout/CartBar';
import { CartPane } from '@/components/checkout/CartPane';
import { ProductPane } from '@/components/checkout/ProductPane';
import { Questions } from '@/components/checkout/Questions';
import { Repricing } from '@/components/checkout/Repricing';
import { useApproval } from '@/components/checkout/useApproval';
import { WithCart } from '@/components/checkout/WithCart';
import { useLayout } from '@/hooks/useLayout';

const CART_WIDTH = 380;

export default function CheckoutScreen() {
  const { width, isTablet } = useLayout();
  const { charge, prompt } = useApproval();
  return (
    <WithCart>
      <View className="flex-1 flex-row bg-background">
        <ProductPane width={isTablet ? width - CART_WIDTH : width} onCharge={charge} />
        {isTablet ? (
          <View className="border-l border-rule" style={{ width: CART_WIDTH }}>
            <CartPane />
          </View>
        ) : (
          <CartBar />
        )}
      </View>
      <Repricing />
      <Questions />
      {prompt}
    </WithCart>
  );
}
