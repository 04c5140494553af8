import { expect } from '@playwright/test';
import { testStack } from '../server/testStack';
import { listMail, PREVIEW_URL } from './backend';

const { ports } = testStack;
const FIREBASE_PORTS = [ports.auth, ports.firestore, ports.functions];
const TIMEOUT_MS = 30_000;

const isFirebaseUrl = url => FIREBASE_PORTS.includes(Number(url.port));

/** Page object for the app in the browser preview. Its locators exclude the dev panel. */
export class AppPage {
  constructor(page) {
    this.page = page;
    this.root = page.locator('body > :not(#panel)');
    this.historyRows = this.root.getByTestId('history-row');
  }

  getByRole(role, name?) {
    return this.root.getByRole(role, { name, exact: typeof name === 'string' });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(label) {
    return this.getByRole('textbox', label);
  }

  getSection(title) {
    return this.getByRole('group', title);
  }

  /** Ignores inactive screens, which stay mounted under `aria-hidden`. */
  getText(text) {
    return this.root
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  pressDialogButton(name) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  /** The subtitle shows the sort order only after the first sync completes. */
  async openSyncedHistory() {
    await this.openTab('History');
    await this.getText('Newest first').waitFor();
  }

  launchApp() {
    return this.page.goto(PREVIEW_URL);
  }

  closeApp() {
    return this.page.goto('about:blank');
  }

  /** Unlike `context.setOffline`, this still allows the page itself to reload. */
  blockFirebase() {
    return this.page.route(isFirebaseUrl, route => route.abort());
  }

  unblockFirebase() {
    return this.page.unroute(isFirebaseUrl);
  }

  async restartOffline() {
    await this.blockFirebase();
    await this.page.reload();
  }

  /** Submits `typedAddress` and returns the code that is mailed to `address`. */
  async requestSignInCode(address, typedAddress = address) {
    const previousCount = (await listMail(address)).length;
    await this.getField('Email address').fill(typedAddress);
    await this.pressButton('Email me a code');
    await expect
      .poll(() => listMail(address), { timeout: TIMEOUT_MS })
      .toHaveLength(previousCount + 1);
    const [message] = await listMail(address);
    return message.text.match(/\d{6}/)[0];
  }

  async signIn({ email }) {
    await this.launchApp();
    const code = await this.requestSignInCode(email);
    await this.getField('Sign-in code').fill(code);
    await this.getButton(/^\d+ credits?$/).waitFor();
  }

  /** `fields` maps a form label to its value. */
  async startRecording(fields = {}) {
    await this.pressButton('Start New Debrief');
    const values = { Company: 'Acme', 'Role title': 'Designer', ...fields };
    for (const [label, value] of Object.entries(values)) {
      await this.getField(label).fill(value);
    }
    await this.pressButton('Start recording');
  }

  async getTimerSeconds() {
    const timerText = await this.getByRole('timer').innerText();
    const [minutes, seconds] = timerText.match(/\d+/g).map(Number);
    return minutes * 60 + seconds;
  }

  waitForTimer(seconds) {
    return expect
      .poll(() => this.getTimerSeconds(), {
        intervals: [100],
        timeout: seconds * 1000 + TIMEOUT_MS,
      })
      .toBeGreaterThanOrEqual(seconds);
  }

  async recordTake(seconds, fields?) {
    await this.startRecording(fields);
    await this.waitForTimer(seconds);
    await this.pressButton('Stop');
  }

  /** Sorts by position because FlashList recycles rows, which changes DOM order. */
  listHistoryCompanies() {
    return this.historyRows.evaluateAll(rows =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(row => row.innerText.split('\n')[0]),
    );
  }

  async swipeRowLeft(row) {
    const { x, y, width, height } = await row.boundingBox();
    const { mouse } = this.page;
    await mouse.move(x + width - 20, y + height / 2);
    await mouse.down();
    await mouse.move(x + 40, y + height / 2, { steps: 12 });
    await mouse.up();
  }
}
