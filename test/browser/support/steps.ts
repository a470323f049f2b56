import { expect } from '@playwright/test';
import type { Profile } from '@/models/profile';
import type { Phone } from './phone';

interface Login {
  displayName: string;
  email: string;
  password: string;
}

export function startingWith(text: string) {
  return new RegExp(`^${text.replace(/[^\p{L}\p{N} ]/gu, '\\$&')}`);
}

/** An application on the home screen, or an entry in a list. */
export function row(phone: Phone, title: string) {
  return phone.button(startingWith(title));
}

export async function connect(phone: Phone, address = phone.site.url) {
  await phone.fill({ 'Server address': address });
  await phone.tap('Connect');
}

export async function enterLogin(phone: Phone, { email, password }: Login) {
  await phone.fill({ Email: email, Password: password });
  await phone.tap('Sign in');
}

export function expectHomeOf(phone: Phone, { displayName }: Pick<Login, 'displayName'>) {
  return expect(phone.button(/Profile menu/)).toContainText(displayName);
}

export async function expectApplications(phone: Phone, names: string[]) {
  const rows = phone.button(/Synced .+|Not synced yet/);
  await expect(rows).toContainText(names);
  await expect(rows).toHaveCount(names.length);
}

/** From a fresh install to this user's home screen, after which no download moves the rows. */
export async function signIn(phone: Phone, login: Login) {
  await connect(phone);
  await enterLogin(phone, login);
  await expectHomeOf(phone, login);
  await phone.sees(/^Last sync/);
}

export function showTab(phone: Phone, name: 'Applications' | 'Sync' | 'Profiles') {
  return phone.role('tab', startingWith(name)).click();
}

export async function addProfile(phone: Phone, login: Login) {
  await showTab(phone, 'Profiles');
  await phone.tap('Add profile');
  await enterLogin(phone, login);
  await expectHomeOf(phone, login);
  await phone.sees(/^Last sync/);
}

export async function tapOnProfile(phone: Phone, user: Login, name: 'Switch' | 'Sign out') {
  await showTab(phone, 'Profiles');
  await phone.role('group', user.displayName).getByRole('button', { name }).click();
}

export async function openApplication(phone: Phone, name: string) {
  await row(phone, name).click();
  await expect(phone.role('heading', name)).toBeVisible();
}

export async function pickAsset(phone: Phone, code: string, label = 'Asset') {
  await phone.button(startingWith(label)).click();
  await phone.role('searchbox', 'Search code, name or area').fill(code);
  // The rows move when the results arrive, which would take one from under the tap.
  const best = phone.role('dialog').getByRole('button').filter({ hasText: /\w/ }).first();
  await expect(best).toContainText(code);
  await expect(phone.role('heading', 'Recent')).toBeHidden();
  await best.click();
}

/** Saves the open form, and waits for the list. */
export async function save(phone: Phone) {
  await phone.tap('Save');
  await expect(phone.role('searchbox', 'Search title or asset')).toBeVisible();
}

/** From an application's list, and back to it. */
export async function addEntry(phone: Phone, typed: Record<string, string>) {
  await phone.tap('New entry');
  await phone.fill(typed);
  await save(phone);
}

export async function editEntry(phone: Phone, title: string, typed: Record<string, string>) {
  await row(phone, title).click();
  await phone.fill(typed);
  await save(phone);
}

/** The profile as the app stored it, for what no screen shows to the second. */
export async function storedProfile(phone: Phone, { email }: Login) {
  const stored = await phone.page.evaluate(async () => {
    const resultOf = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('gaugebook-settings'));
    const settings = database.transaction('settings').objectStore('settings');
    return resultOf<string>(settings.get('gaugebook.registry'));
  });
  const { profiles } = JSON.parse(stored) as { profiles: Profile[] };
  return profiles.find((profile) => profile.email === email);
}

/** Sync now is on the home screen, so this goes there and comes back. */
export async function syncFromList(phone: Phone, application: string) {
  await expect(phone.role('heading', application)).toBeVisible();
  await phone.tap('Back');
  await Promise.all([phone.page.waitForResponse(/\/v1\/changes/), phone.tap('Sync now')]);
  await phone.sees('Online');
  await openApplication(phone, application);
}
