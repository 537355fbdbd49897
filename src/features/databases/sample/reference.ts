import type { SampleBuilder } from './sampleBuilder';

const GLOSSARY = {
  'Call-out rate': 'The fixed fee for sending a technician, before parts and labor.',
  'Lead time': 'The time from a signed order to delivery. Usually <strong>six weeks</strong>.',
  MTBF: 'Mean time between failures: how long a machine runs, on average, before it needs repair.',
  'Net 30': 'Payment is due 30 days after the invoice date.',
  RMA: 'Return merchandise authorization. A customer needs one before sending a part back.',
  'Weighted pipeline': 'The sum of each open opportunity’s amount times its probability.',
};

export function addNotesAndGlossary({ addRecord }: SampleBuilder): void {
  const sales = addRecord('noteFolder', { name: 'Sales' });
  const scripts = addRecord('noteFolder', { name: 'Call scripts', parentId: sales });
  const support = addRecord('noteFolder', { name: 'Support' });
  addRecord('note', {
    folderId: sales,
    title: 'Territory plan',
    contentHtml:
      '<h2>This quarter</h2><p>Make two trips to the north coast, and visit every <strong>key account</strong> once.</p><ul><li><p>Halden Marine: renewal</p></li><li><p>Brightwater: pump stations</p></li></ul>',
  });
  addRecord('note', {
    folderId: scripts,
    title: 'First call',
    contentHtml:
      '<ol><li><p>What slows the workshop down today?</p></li><li><p>Who else weighs in on the decision?</p></li><li><p>When does it need to be running?</p></li></ol>',
  });
  addRecord('note', {
    folderId: support,
    title: 'Site visit checklist',
    contentHtml:
      '<ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>Seal kit and gauges</p></li><li data-type="taskItem" data-checked="false"><p>Photograph the serial plate</p></li><li data-type="taskItem" data-checked="false"><p>Get the report signed</p></li></ul>',
  });
  addRecord('note', {
    title: 'Ideas',
    contentHtml: '<p>Offer a yearly calibration plan with every lathe.</p>',
  });
  for (const [term, definition] of Object.entries(GLOSSARY))
    addRecord('glossaryTerm', { term, definitionHtml: `<p>${definition}</p>` });
}
