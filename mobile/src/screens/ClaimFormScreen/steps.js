export const FORM_TITLE = 'File a claim';

/** A step's `fields` map each of its fields to the name that the footer calls it by. */
export const STEPS = [
  {
    name: 'Incident',
    question: 'What happened?',
    fields: {
      cause: 'cause',
      policeReference: 'police reference',
      incidentDate: 'date',
      description: 'description',
    },
  },
  {
    name: 'Items',
    question: 'Which items were affected?',
    help: 'Each gets its own amount, and you can add unlisted things at the end. Pick none to claim a single amount.',
    fields: { itemIds: 'items' },
  },
  {
    name: 'Amount',
    question: 'How much are you claiming?',
    fields: { lines: 'lines', amount: 'amount' },
  },
  {
    name: 'Photos',
    question: 'Show what happened',
    help: "Photograph the damage, or the spot where your things stood. The host can't see any of this.",
    fields: { photoUrls: 'photos', documentUrls: 'documents' },
  },
  {
    name: 'Review',
    question: 'Check your claim',
    help: "Once it is filed you can add evidence or withdraw it, but you can't change it.",
    fields: {},
  },
];

export const REVIEW_STEP = STEPS.length - 1;

/** The field that a problem's path belongs to. A line is named where the items are picked. */
export const fieldOf = (path) => (/^lines\.\d+\.name$/.test(path) ? 'itemIds' : path.split('.')[0]);

export const stepOf = (path) => STEPS.findIndex(({ fields }) => fieldOf(path) in fields);

export const nameOf = (path) => STEPS[stepOf(path)].fields[fieldOf(path)];
