export async function addSampleNotes() {}
