import { formatPhone } from '@domain/phone';
import { useObservable } from '../observable';
import { smsInbox } from '../smsInbox';
import { CopyButton } from './CopyButton';

const VISIBLE_MESSAGE_COUNT = 2;

export function SmsMessages() {
  const messages = useObservable(smsInbox) ?? [];

  return (
    <section>
      <h2>SMS inbox</h2>
      {messages.length === 0 && <small>Sign-in codes arrive here.</small>}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, to, text, code }) => (
        <div key={id} className="panel-row">
          <div className="panel-text">
            To {formatPhone(to)}
            <small title={text}>{text}</small>
          </div>
          <CopyButton label="Code" text={code} />
        </div>
      ))}
    </section>
  );
}
