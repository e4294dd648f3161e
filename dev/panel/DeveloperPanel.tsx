import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DevEnvironment } from '../startDevEnvironment';
import { LatestSignInCode } from './LatestSignInCode';
import { PanelOptions } from './PanelOptions';

export function DeveloperPanel({ environment }: { environment: DevEnvironment }) {
  const [isOpen, setIsOpen] = useState(false);
  const { apiUrl } = environment.services;
  const closePanel = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Text style={styles.tabText}>{'D\nE\nV'}</Text>
      </Pressable>
      <Modal
        transparent
        aria-label="Developer options"
        visible={isOpen}
        onRequestClose={closePanel}
      >
        <Pressable
          role="button"
          aria-label="Close developer panel"
          style={styles.backdrop}
          onPress={closePanel}
        />
        <View style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            {apiUrl && <LatestSignInCode apiUrl={apiUrl} />}
            <PanelOptions environment={environment} />
          </ScrollView>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' 16-point gutter, so it covers no control.
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 14,
    paddingVertical: 8,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: '#566377',
  },
  tabText: { color: '#FFFFFF', fontSize: 8, fontWeight: '700', textAlign: 'center' },
  backdrop: { flex: 1, backgroundColor: '#00000055' },
  panel: { maxHeight: '80%', backgroundColor: '#1D2129' },
  content: { gap: 14, padding: 16, paddingBottom: 40 },
});
