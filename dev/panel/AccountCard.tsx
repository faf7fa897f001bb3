import { Card, Fact } from './Controls';
import type { PanelState } from './state';

export function AccountCard({ account }: { account: PanelState['account'] }) {
  const { login, router, mails } = account;
  return (
    <>
      <Card title="Test login">
        <Fact label="Email">{login.email}</Fact>
        <Fact label="Password">{login.password}</Fact>
        <Fact label="Wi‑Fi">{router.ssid}</Fact>
        <Fact label="Wi‑Fi key">{router.password}</Fact>
      </Card>
      <Card title="Mailbox" note={mails.length === 0 ? 'No mail yet' : 'Newest first'}>
        {mails.map(({ to, subject, text }, index) => (
          <details key={mails.length - index} open={index === 0}>
            <summary>
              {subject} <span className="note">to {to}</span>
            </summary>
            <pre>{text}</pre>
          </details>
        ))}
      </Card>
    </>
  );
}
