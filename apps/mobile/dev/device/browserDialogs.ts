import type { Dialogs } from '../../src/services/types';

interface DialogButton {
  label: string;
  isConfirmation: boolean;
  isDestructive?: boolean;
}

function showDialog(title: string, message: string, buttons: DialogButton[]): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;
  dialog.appendChild(document.createElement('h2')).textContent = title;
  dialog.appendChild(document.createElement('p')).textContent = message;
  for (const { label, isConfirmation, isDestructive = false } of buttons) {
    const button = dialog.appendChild(document.createElement('button'));
    button.textContent = label;
    button.classList.toggle('destructive', isDestructive);
    button.onclick = () => dialog.close(String(isConfirmation));
  }
  document.body.appendChild(dialog).showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'true');
    };
  });
}

export const browserDialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    showDialog(title, message, [
      { label: confirmLabel, isConfirmation: true, isDestructive },
      { label: cancelLabel, isConfirmation: false },
    ]),
  async showMessage(title, message) {
    await showDialog(title, message, [{ label: 'OK', isConfirmation: true }]);
  },
};
