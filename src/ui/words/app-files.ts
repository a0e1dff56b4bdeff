import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Belonging } from '../../model/app';

export const APP_FILE_KINDS: Record<Belonging['kind'], { name: MessageDescriptor; loss: MessageDescriptor }> =
  {
    app: { name: msg`Application`, loss: msg`To use the app again, you have to install it again.` },
    cache: { name: msg`Cache`, loss: msg`The app makes its cache again if you install it again.` },
    logs: { name: msg`Logs`, loss: msg`The app’s logs are lost.` },
    settings: {
      name: msg`Preferences`,
      loss: msg`The app’s preferences are lost, with any licence saved in them.`,
    },
    sign_ins: { name: msg`Sign-ins`, loss: msg`The app forgets that you were signed in.` },
    login_item: { name: msg`Login item`, loss: msg`The app’s helper no longer starts when you log in.` },
    user_data: {
      name: msg`Possible user data`,
      loss: msg`Documents, messages or backups that the app saved here are lost for good.`,
    },
  };

/** Why a file is taken to be an app's. */
export const EVIDENCE: Record<Belonging['evidence'], MessageDescriptor> = {
  id: msg`Named with the app’s ID`,
  helper: msg`Named with the ID of a helper in the app`,
  name: msg`Has the app’s exact name`,
  group: msg`Named for the app’s group`,
  known: msg`A known folder of this app`,
  program: msg`Starts a program in the app`,
};
