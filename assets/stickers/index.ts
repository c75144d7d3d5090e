// Written by `npm run art`.
import type { ImageSourcePropType } from 'react-native';

import hug from './hug.webp';
import love from './love.webp';
import tantrum from './tantrum.webp';
import laughing from './laughing.webp';
import poorly from './poorly.webp';
import superParent from './super-parent.webp';
import thankYou from './thank-you.webp';
import allGood from './all-good.webp';
import goodMorning from './good-morning.webp';
import story from './story.webp';
import goodNight from './good-night.webp';
import finallyAsleep from './finally-asleep.webp';
import threeAm from './three-am.webp';
import flatBattery from './flat-battery.webp';
import coffee from './coffee.webp';
import snack from './snack.webp';
import messyDinner from './messy-dinner.webp';
import cooking from './cooking.webp';
import birthday from './birthday.webp';
import onOurWay from './on-our-way.webp';
import runningLate from './running-late.webp';
import park from './park.webp';
import puddles from './puddles.webp';
import fiveMoreMinutes from './five-more-minutes.webp';
import cartoonTime from './cartoon-time.webp';
import bath from './bath.webp';
import brushTeeth from './brush-teeth.webp';
import nappy from './nappy.webp';
import laundry from './laundry.webp';
import shopping from './shopping.webp';

export const stickerImages: Record<string, ImageSourcePropType> = {
  'hug.webp': hug,
  'love.webp': love,
  'tantrum.webp': tantrum,
  'laughing.webp': laughing,
  'poorly.webp': poorly,
  'super-parent.webp': superParent,
  'thank-you.webp': thankYou,
  'all-good.webp': allGood,
  'good-morning.webp': goodMorning,
  'story.webp': story,
  'good-night.webp': goodNight,
  'finally-asleep.webp': finallyAsleep,
  'three-am.webp': threeAm,
  'flat-battery.webp': flatBattery,
  'coffee.webp': coffee,
  'snack.webp': snack,
  'messy-dinner.webp': messyDinner,
  'cooking.webp': cooking,
  'birthday.webp': birthday,
  'on-our-way.webp': onOurWay,
  'running-late.webp': runningLate,
  'park.webp': park,
  'puddles.webp': puddles,
  'five-more-minutes.webp': fiveMoreMinutes,
  'cartoon-time.webp': cartoonTime,
  'bath.webp': bath,
  'brush-teeth.webp': brushTeeth,
  'nappy.webp': nappy,
  'laundry.webp': laundry,
  'shopping.webp': shopping,
};
