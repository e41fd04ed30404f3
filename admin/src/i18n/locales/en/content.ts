import type { contentMessages as fr } from '../fr/content';

export const contentMessages: typeof fr = {
  info: {
    description: 'The municipality’s risk information document, images and notices.',
    add: 'Add an item',
    edit: 'Edit the item',
    formDescription: 'It appears in the app’s Info tab within a few minutes.',
    saved: 'The item is saved',
    deleteConsequence: 'This item will leave the app.',
    types: { notice: 'Notice', riskDocument: 'PDF document', image: 'Image' },
    fileHint: {
      riskDocument: 'A PDF of at most 50 MB, such as the risk information document.',
      image: 'A JPEG or PNG image.',
    },
    fileRequired: 'Choose a file.',
    currentFile: 'Current file kept',
    openFile: 'Open {{name}}',
    imageDescriptionHint: 'Read out to people who cannot see the image.',
    empty: {
      title: 'Nothing published yet',
      description: 'Start with the municipality’s risk information document (DICRIM).',
    },
  },
  contacts: {
    description: 'The ways to reach the municipality. The app adds the emergency numbers.',
    add: 'Add a contact',
    edit: 'Edit the contact',
    formDescription: 'Type it as you usually would: Vigie formats it.',
    saved: 'The contact is saved',
    deleteConsequence: 'This contact will leave the app.',
    label: 'Label',
    types: {
      phone: 'Phone',
      website: 'Website',
      facebook: 'Facebook',
      instagram: 'Instagram',
      twitter: 'X (Twitter)',
    },
    value: {
      phone: {
        label: 'Number',
        hint: 'With spaces, dots or +33.',
        invalid: 'This phone number is not valid.',
      },
      website: {
        label: 'Site address',
        hint: 'With or without https://.',
        invalid: 'This is not a website address.',
      },
      social: {
        label: 'Profile',
        hint: '@name or the profile’s address.',
        invalid: 'This is not a profile on this network.',
      },
    },
    empty: {
      title: 'No contacts',
      description: 'Add the town hall’s phone number, then its website and social accounts.',
    },
  },
  shelters: {
    description: 'During a warning or a crisis, the app suggests the open shelters.',
    add: 'Add a shelter',
    edit: 'Edit the shelter',
    formDescription: 'A shelter is suggested to residents only while it is open.',
    saved: 'The shelter is saved',
    deleteConsequence: 'This shelter will no longer be suggested to residents.',
    name: 'Name',
    address: 'Address',
    wheelchairAccess: 'Wheelchair accessible',
    accessible: 'Accessible',
    statusOf: 'Status of {{name}}',
    statusChanged: '{{name}}: {{status}}',
    insideZone: 'Inside an event’s zone: the app does not suggest it.',
    empty: {
      title: 'No shelters',
      editor:
        'Add the gyms and halls of your safeguard plan, so that you can open them in one step when needed.',
      agent: 'Ask an editor to add the shelters of the safeguard plan.',
    },
  },
};
