import { problem, type Grant } from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';

function grantFor(backend: FakeBackend, refreshToken: string): Grant {
  const user = backend.userOfSession(refreshToken);
  const { organization } = backend;
  return {
    accessToken: backend.issueAccessToken(refreshToken),
    refreshToken,
    user,
    organization,
    accessEndsAt: organization.accessEndsAt,
  };
}

export const accountHandlers: FakeHandlers = {
  health: () => ({ ok: true }),
  listDemoLogins: (backend) => ({ items: backend.demoLogins, nextCursor: null }),
  login(backend, _visitor, { email, password }) {
    const member = backend.members.find(({ user }) => user.email === email);
    if (member?.password !== password) throw problem('wrong_credentials');
    const refreshToken = `refresh-${backend.newId()}`;
    backend.sessions.set(refreshToken, member);
    return grantFor(backend, refreshToken);
  },
  refresh: (backend, _visitor, { refreshToken }) => grantFor(backend, refreshToken),
  logout(backend, _visitor, { refreshToken }) {
    backend.sessions.delete(refreshToken);
    return { ok: true };
  },
  changePassword(backend, user, change) {
    const member = backend.members.find((candidate) => candidate.user === user)!;
    if (![change.current, change.new].includes(member.password))
      throw problem('wrong_current_password');
    member.password = change.new;
    return { ok: true };
  },
  getAccount: ({ organization }, user) => ({ user, organization }),
  updateAccount: ({ organization }, user, { language }) => ({
    user: Object.assign(user, { language }),
    organization,
  }),
};
