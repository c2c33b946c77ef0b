import type { DemoNarration } from './demo-moment';

/** A story too long for a moment's text, and a second narrator. */
export const SNOWED_IN_NARRATIONS: DemoNarration[] = [
  {
    narratorName: null,
    text: [
      'It began on the Saturday, while we were having our tea. Auntie Dot drew the curtain back, said “That’ll not lie,” and put the kettle on again. By morning the back door opened on a white wall, with the print of the latch in it.',
      'Peter and I had one change of clothes between us and a bag of pear drops. We were put in the box room under the slates, top to toe, with a hot brick wrapped in a vest. The frost was on the inside of the window, in ferns, and you could melt a spyhole in it with a warm penny. Through mine I could see the top of the signal at the station, and nothing else at all.',
      'The first week was the best of my life. The men dug a trench from door to door, so deep that all you saw of the postman was his cap going by. We sledged from the chapel to the beck on a tin tray until the pattern wore off. Nobody mentioned school, in case it heard.',
      'By the third week the coal was low and the grown-ups had stopped calling it an adventure. Auntie Dot burned the hen house, a plank at a time, and the hens moved into the scullery, where they laid better than they ever had. We went out with the farmer to look for sheep. You walked along the wall tops with a long cane, watching for a little yellow hole where their breath had come up through the drift. I found one myself. She had been under for nine days, and she came out, shook herself, and trod on my foot.',
      'There was one telephone in the village that still worked, and every Sunday we queued for it. Mum asked if we were wearing our vests. Dad came on last and never knew what to say, so he gave us the tides.',
      'Then one morning there was a noise like the end of the world, and it was the snowplough coming up the line with two engines behind it, throwing the snow as high as the trees. The whole village stood on the platform and cheered. The guard handed down bread, paraffin and five weeks of newspapers, and behind him, in his sea boots, holding two pairs of dry socks, was Dad. He had ridden up in the van. He looked us over and said we had grown. I cried all the way home, and I have never been sure which way I meant it.',
    ].join('\n\n'),
  },
  {
    narratorName: 'Peter',
    text: 'I found that sheep. She only held the cane, and she has been telling it her way for sixty years.',
  },
];
