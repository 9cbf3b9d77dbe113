// The controls beside the phone frame.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import {
  setPermission,
  type Fault,
  type SimulationStore,
} from '../../simulation/simulationStore';
import type { Simulator } from '../simulator';
import { NotificationSection } from './NotificationSection';
import * as options from './options';
import { RecordingSection } from './RecordingSection';
import { SegmentedControl } from './SegmentedControl';

interface SectionProps {
  store: SimulationStore;
}

function EnvironmentSection({ store }: SectionProps): ReactNode {
  const settings = useStore(store);
  return (
    <section>
      <h2>Simulation</h2>
      <SegmentedControl
        label="Movement"
        options={options.MOVEMENTS}
        value={settings.movement}
        onChange={movement => store.setState({ movement })}
      />
      <SegmentedControl
        label="Time rate"
        options={options.TIME_RATES}
        value={settings.timeRate}
        onChange={timeRate => store.setState({ timeRate })}
      />
      <SegmentedControl
        label="Time of day"
        options={options.DAYLIGHT_PERIODS}
        value={settings.daylightPeriod}
        onChange={daylightPeriod => store.setState({ daylightPeriod })}
      />
      <SegmentedControl
        label="System"
        options={options.OPERATING_SYSTEMS}
        value={settings.operatingSystem}
        onChange={operatingSystem => store.setState({ operatingSystem })}
      />
      <SegmentedControl
        label="SIM 1"
        options={options.FIRST_SIMS}
        value={settings.carrierIndex}
        onChange={carrierIndex => store.setState({ carrierIndex })}
      />
      <SegmentedControl
        label="SIM 2"
        options={options.SECOND_SIMS}
        value={settings.secondCarrierIndex}
        onChange={secondCarrierIndex => store.setState({ secondCarrierIndex })}
      />
      <label className="panel-row">
        <span>Fixed lux</span>
        <input
          type="number"
          min={0}
          placeholder="Off"
          value={settings.luxOverride ?? ''}
          onChange={({ target: { value } }) =>
            store.setState({ luxOverride: value === '' ? null : Number(value) })
          }
        />
      </label>
    </section>
  );
}

function PermissionSection({ store }: SectionProps): ReactNode {
  const permissions = useStore(store, settings => settings.permissions);
  return (
    <section>
      <h2>Permissions</h2>
      {options.PERMISSIONS.map(([name, label]) => (
        <SegmentedControl
          key={name}
          label={label}
          options={
            name === 'location'
              ? options.LOCATION_STATUSES
              : options.PERMISSION_STATUSES
          }
          value={permissions[name] ?? 'granted'}
          onChange={status => setPermission(store, name, status)}
        />
      ))}
    </section>
  );
}

function FaultSection({ store }: SectionProps): ReactNode {
  const faults = useStore(store, settings => settings.faults);
  const toggleFault = (fault: Fault): void =>
    store.setState({
      faults: faults.includes(fault)
        ? faults.filter(other => other !== fault)
        : [...faults, fault],
    });
  return (
    <section>
      <h2>Faults</h2>
      <div className="fault-grid">
        {options.FAULTS.map(([fault, label]) => (
          <label key={fault}>
            <input
              type="checkbox"
              checked={faults.includes(fault)}
              onChange={() => toggleFault(fault)}
            />
            {label}
          </label>
        ))}
      </div>
    </section>
  );
}

export function DevPanel({ simulator }: { simulator: Simulator }): ReactNode {
  const { environment, foregroundService } = simulator;
  return (
    <>
      <EnvironmentSection store={environment.store} />
      <RecordingSection environment={environment} />
      <PermissionSection store={environment.store} />
      <FaultSection store={environment.store} />
      <NotificationSection service={foregroundService} />
    </>
  );
}
