import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { Providers } from '@/testing/render';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn } from '@/testing/session';
import InviteDialog from './InviteDialog';

jest.mock('@/components/molecules/Toasts/showToast');

const INVITATION = {
  email: 'lee@example.com',
  code: 'WMN1PPANEZJQTSSY',
  link: 'https://store.example.com/invite?code=WMN1PPANEZJQTSSY',
  expiresAtLabel: 'Mar 11, 1:00 PM',
};

test('Share sends the code with its link, and the code stays on the screen when sharing fails', async () => {
  const { url } = await startScriptedServer(() => [201, INVITATION]);
  await signIn({ role: 'manager', serverUrl: url });
  const shareSheet = jest.spyOn(Share, 'share').mockRejectedValue(new Error('No share sheet'));
  render(<InviteDialog onClose={() => {}} />, { wrapper: Providers });

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'lee@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Invite' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(shareSheet).toHaveBeenCalledWith({
    message: `Join Maple Street on Store Staff. Your invitation code is WMN1 PPAN EZJQ TSSY\n${INVITATION.link}`,
  });
  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Read the code out'), 'error'),
  );
  expect(screen.getByTestId('invitation-code')).toHaveTextContent('WMN1 PPAN EZJQ TSSY');
});
