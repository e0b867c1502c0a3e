import { useObservable } from '../observable';
import { switches, type Switches, updateSwitches } from '../switches';

const SWITCH_LABELS: [keyof Switches, string][] = [
  ['isOffline', 'Offline'],
  ['isRooted', 'Rooted'],
  ['isContactsDenied', 'Contacts denied'],
  ['isNotificationsDenied', 'Notifications denied'],
];

function setSwitch(name: keyof Switches, isOn: boolean): void {
  updateSwitches({ [name]: isOn });
  // The app checks for root once per launch.
  if (name === 'isRooted') location.reload();
}

export function PhoneSwitches() {
  const values = useObservable(switches);

  return (
    <section>
      <h2>This phone</h2>
      <div className="switches">
        {SWITCH_LABELS.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              role="switch"
              checked={values[name]}
              onChange={(event) => setSwitch(name, event.target.checked)}
            />
            {label}
          </label>
        ))}
      </div>
    </section>
  );
}
