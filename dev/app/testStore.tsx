import { Button, Modal, StyleSheet, Text, View } from 'react-native';
import { PACK_IDS, PACKS, receiptSchema, type Pack } from '../../domain/packs';
import { useObservable } from '../../hooks/useObservable';
import { observable } from '../../services/observable';
import type { Billing, Device } from '../../services/platform';
import { encode, readAll } from '../../services/storedValues';
import { palettes } from '../../styles/palette';
import { space, typography } from '../../styles/tokens';
import { askStandIns, type Ports } from '../standInApi';

const PRICES: Record<Pack, string> = { pack10: '£4.99', pack25: '£9.99' };
const ANSWERS = ['Pay', 'Decline', 'Cancel'] as const;

interface Checkout {
  pack: Pack;
  answer(answer: (typeof ANSWERS)[number]): void;
}

/** Stands in for the app stores' billing and its sheet. No money moves. */
export function createTestStore(ports: Ports, openStore: Device['openStore']) {
  const unfinished = openStore('test-store');
  const checkout = observable<Checkout | null>(null);

  const billing: Billing = {
    offers: async () => PACK_IDS.map(pack => ({ pack, price: PRICES[pack] })),
    async purchase(pack, profileId) {
      const choice = await new Promise(answer =>
        checkout.set({ pack, answer }),
      );
      checkout.set(null);
      if (choice === 'Cancel') {
        return null;
      }
      if (choice === 'Decline') {
        throw new Error('The test card was declined');
      }
      const receipt = await askStandIns(ports, 'sell', { pack, profileId });
      await unfinished.setMany({ [receipt.id]: encode(receipt) });
      return receipt;
    },
    unfinished: () => readAll(unfinished, receiptSchema),
    finish: receipt => unfinished.removeMany([receipt.id]),
  };

  function Sheet() {
    const open = useObservable(checkout);
    return (
      open && (
        <Modal
          transparent
          aria-label="Test store"
          onRequestClose={() => open.answer('Cancel')}
        >
          <View style={styles.scrim}>
            <View style={styles.sheet}>
              <Text style={[typography.section, styles.text]}>Test store</Text>
              <Text style={[typography.small, styles.text]}>
                {PACKS[open.pack].credits} credits for {PRICES[open.pack]}, on a
                test card. No money moves.
              </Text>
              {ANSWERS.map(answer => (
                <Button
                  key={answer}
                  title={answer}
                  color={
                    answer === 'Pay'
                      ? palettes.light.brand
                      : palettes.light.muted
                  }
                  onPress={() => open.answer(answer)}
                />
              ))}
            </View>
          </View>
        </Modal>
      )
    );
  }

  return { billing, Sheet };
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: palettes.light.scrim,
  },
  sheet: {
    gap: space.md,
    padding: space.section,
    backgroundColor: palettes.light.card,
  },
  text: { color: palettes.light.ink },
});
