import { listOffers } from '@/models/offers';
import { TestPhone } from '../support/testPhone';

function addOffer({ server }: TestPhone, fullName: string, title: string): void {
  const candidateId = server.putRecord('candidate', { fullName }).id;
  const postingId = server.putRecord('posting', { title }).id;
  server.putRecord('offer', { applicationId: server.putRecord('application', { candidateId, postingId }).id });
}

it("searches an offer's candidate and posting", async () => {
  const phone = new TestPhone();
  addOffer(phone, 'İrem Işık', 'Kimyager');
  addOffer(phone, 'Can Işık', 'Forklift operatörü');
  addOffer(phone, 'Ece Demir', 'Kimyager');
  await phone.signIn();

  const offers = await listOffers(phone.replica, { status: 'all', search: 'isik kimya' }, { limit: 10, offset: 0 });

  expect(offers.map((offer) => offer.application.candidate.fullName)).toEqual(['İrem Işık']);
});
