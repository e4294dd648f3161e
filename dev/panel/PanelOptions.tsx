import { milliseconds } from 'date-fns';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { getToday } from '../../src/services/clock';
import { CAMERA_MODES, PRODUCT_MODES } from '../devOptions';
import { SAMPLE_NAMES } from '../sampleData/sampleNames';
import { STORE_MODES } from '../standIns/fakeStore';
import type { DevEnvironment } from '../startDevEnvironment';
import { OptionGroup } from './OptionGroup';

export function PanelOptions({ environment }: { environment: DevEnvironment }) {
  const { services, optionStore, updateOptions, reloadWithOptions } = environment;
  const options = useStore(optionStore);
  const { clockOffsetMs = 0 } = options;
  const clockOffsets = {
    '+1 day': clockOffsetMs + milliseconds({ days: 1 }),
    '+1 week': clockOffsetMs + milliseconds({ weeks: 1 }),
    reset: 0,
  };

  return (
    <>
      <OptionGroup
        title="Replace all data"
        options={SAMPLE_NAMES}
        onSelect={(sample) => reloadWithOptions({ sample })}
      />
      <OptionGroup
        title="Clock"
        detail={getToday(services.clock)}
        options={['+1 day', '+1 week', 'reset']}
        onSelect={(step) => updateOptions({ clockOffsetMs: clockOffsets[step] })}
      />
      <OptionGroup
        title="Store"
        options={STORE_MODES}
        selectedOption={options.store}
        onSelect={(store) => updateOptions({ store })}
      />
      <OptionGroup
        title="Network"
        options={['online', 'offline']}
        selectedOption={options.offline ? 'offline' : 'online'}
        onSelect={(state) => updateOptions({ offline: state === 'offline' })}
      />
      <OptionGroup
        title="Server"
        options={['default', 'none']}
        selectedOption={services.apiUrl ? 'default' : 'none'}
        onSelect={(server) => reloadWithOptions({ apiUrl: server === 'none' ? server : undefined })}
      />
      {Platform.OS === 'web' && (
        <>
          <OptionGroup
            title="Camera"
            options={CAMERA_MODES}
            selectedOption={options.camera ?? 'granted'}
            onSelect={(camera) => updateOptions({ camera })}
          />
          <OptionGroup
            title="Open Food Facts"
            options={PRODUCT_MODES}
            selectedOption={options.products ?? 'ok'}
            onSelect={(products) => updateOptions({ products })}
          />
          <OptionGroup
            title="Safe areas"
            options={['none', 'phone']}
            selectedOption={options.insets ? 'phone' : 'none'}
            onSelect={(insets) => updateOptions({ insets: insets === 'phone' })}
          />
        </>
      )}
    </>
  );
}
