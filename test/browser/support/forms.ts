import { expect } from '@playwright/test';
import type { Values } from '@/models/values';
import type { DefinitionInput } from '@/test/support/siteControls';
import type { TestSite } from '@/test/support/testSite';
import type { Phone } from './phone';
import { openApplication, signIn } from './steps';

type Fields = DefinitionInput['fieldDefs'];

export const NOTE = { key: 'note', label: 'Note', type: 'text' } as const;

/** An application with these fields, and an operator who may do everything in it. */
export async function defineForm(site: TestSite, fieldDefs: Fields) {
  const redefine = (fields: Fields) =>
    site.applyApplication({
      id: 'check',
      name: 'Check',
      icon: 'clipboard',
      mobileEnabled: true,
      fieldDefs: fields,
    });
  const application = redefine(fieldDefs);
  const user = await site.addUser('Day Operator');
  site.grant(user, application.id);
  return {
    application,
    user,
    redefine,
    addOnServer: (values: Values) => site.createEntry(user, application.id, values),
    expectOnServer: (...entries: Values[]) =>
      expect.poll(() => site.entries(user).map(({ values }) => values)).toEqual(entries),
    async openList(phone: Phone) {
      await signIn(phone, user);
      await openApplication(phone, application.name);
    },
  };
}

/** Taps a button that opens the camera, which in a browser is a file chooser. */
export async function openCamera(phone: Phone, button: string) {
  const [camera] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  return camera;
}

/** Three taps before the app can draw again. */
export function tapThrice(phone: Phone, name: string) {
  return phone.button(name).evaluate((button: HTMLElement) => {
    for (let tap = 0; tap < 3; tap++) button.click();
  });
}
