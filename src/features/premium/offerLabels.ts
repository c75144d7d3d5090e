import { msg } from '@lingui/core/macro';
import type { Offering } from '../../ports/entitlementProvider';

/** Play requires the price, how often it is charged and the renewal to show before a purchase. */
export const getOfferLabels = ({ period, price }: Offering) =>
  ({
    monthly: {
      name: msg`Monthly`,
      cost: msg`${price} a month`,
      terms: msg`${price} a month. Renews automatically until you cancel.`,
    },
    yearly: {
      name: msg`Yearly`,
      cost: msg`${price} a year`,
      terms: msg`${price} a year. Renews automatically until you cancel.`,
    },
  })[period];
