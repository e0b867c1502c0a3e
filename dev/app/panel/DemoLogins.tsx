import { DEMO_ACCOUNTS } from '../../demoAccounts';
import { CopyButton } from './CopyButton';

export function DemoLogins() {
  return (
    <section>
      <h2>Demo logins</h2>
      {DEMO_ACCOUNTS.map(({ id, name, description, phone, password, pin }) => (
        <div key={id}>
          <small>
            {name} · {description}
          </small>
          <div className="panel-row logins">
            <CopyButton label="Number" text={phone} />
            <CopyButton label="Password" text={password} />
            <CopyButton label="PIN" text={pin} />
          </div>
        </div>
      ))}
    </section>
  );
}
