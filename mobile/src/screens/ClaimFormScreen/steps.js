export const FORM_TITLE = 'File a claim';

export const STEPS = [
  {
    name: 'Incident',
    question: 'What happened?',
    fields: ['cause', 'policeReference', 'incidentDate', 'description'],
  },
  {
    name: 'Items',
    question: 'Which items were affected?',
    help: 'Optional. Their check-in photos go with your claim, and their value suggests the amount.',
    fields: ['itemIds'],
  },
  { name: 'Amount', question: 'How much are you claiming?', fields: ['amount'] },
  {
    name: 'Photos',
    question: 'Show what happened',
    help: 'Photograph the damage, or the spot where your things stood. Receipts help too.',
    fields: ['photoUrls'],
  },
  {
    name: 'Review',
    question: 'Check your claim',
    help: "Once it is filed you can add evidence or withdraw it, but you can't change it.",
    fields: [],
  },
];

export const REVIEW_STEP = STEPS.length - 1;

export const stepOf = (field) => STEPS.findIndex(({ fields }) => fields.includes(field));
