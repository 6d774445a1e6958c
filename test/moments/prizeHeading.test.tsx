import { screen } from '@testing-library/react-native';
import { PrizeHeading } from '../../src/components/moments/parts/PrizeHeading';
import { createOffer } from '../feed/fixtures';
import { renderComponent } from '../support';

describe('PrizeHeading', () => {
  it('puts the discount before the subject in English', async () => {
    await renderComponent(<PrizeHeading offer={createOffer()} />);
    expect(await screen.findByRole('heading')).toHaveTextContent(/^25% off.*Any coffee$/);
  });

  it('joins the discount to the subject with a preposition in Arabic', async () => {
    await renderComponent(<PrizeHeading offer={createOffer()} />, { language: 'ar' });
    expect(await screen.findByRole('heading')).toHaveTextContent(/^خصم .*25.* على.*Any coffee$/);
  });

  it('puts the subject before the discount in Chinese', async () => {
    await renderComponent(<PrizeHeading offer={createOffer()} />, { language: 'zh' });
    expect(await screen.findByRole('heading')).toHaveTextContent(/^Any coffee.*立减 25%$/);
  });
});
