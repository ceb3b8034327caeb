export const legal = {
  terms: {
    title: 'Terms of use',
    sections: {
      account: {
        heading: 'Your account',
        body: 'You must be 13 or older. Keep your sign-in to yourself; you are responsible for what is posted from your account.',
      },
      content: {
        heading: 'What you post',
        body: 'Your notes and photos remain yours. You allow us to store them and, unless a visit is private, to show them to other users. Post only what you have the right to share.',
      },
      conduct: {
        heading: 'Conduct',
        body: 'Follow the community guidelines. Objectionable content and abusive behaviour are not tolerated: we may remove visits and disable accounts that break them.',
      },
      premium: {
        heading: 'Premium',
        body: 'Premium is a subscription billed by your app store. It renews until you cancel it there, and refunds follow the store’s rules. When it ends, you keep your photos and your private visits stay private.',
      },
      accuracy: {
        heading: 'Places and routes',
        body: 'Names, pins and route lists can be wrong or out of date. Check opening hours and access before you travel, above all in the mountains.',
      },
      ending: {
        heading: 'Leaving',
        body: 'You can export your journal and delete your account at any time in Settings.',
      },
      contact: { heading: 'Contact', body: '{{supportEmail}}' },
    },
  },
  guidelines: {
    title: 'Community guidelines',
    sections: {
      places: {
        heading: 'Respect the place',
        body: 'Shrines and temples are places of prayer. Don’t post pictures taken where photography is forbidden, and ask before sharing a goshuin if the place prefers that you don’t.',
      },
      people: {
        heading: 'Respect each other',
        body: 'No harassment, hate, threats, or sexual or violent content. Don’t belittle anyone’s faith or their way of travelling.',
      },
      privacy: {
        heading: 'Mind other people’s privacy',
        body: 'Leave out strangers’ faces, and the names and wishes on ema and other offerings.',
      },
      selling: {
        heading: 'No selling or spam',
        body: 'Goshuin are a record of a visit, not goods. Don’t offer them for sale, and don’t advertise.',
      },
      reporting: {
        heading: 'If something is wrong',
        body: 'Report the visit or the person from the … menu, or block them. They are not told who reported or blocked them. You can also write to {{supportEmail}}.',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    sections: {
      stored: {
        heading: 'What we store',
        body: 'Your e-mail, name and picture; your visits with their notes and photos; your stamp books, bookmarks, circuits, likes, follows, blocks, reports and requests; your Premium status; and a notification token for your phone. They are stored with Google Firebase.',
      },
      visible: {
        heading: 'What other users see',
        body: 'Your name, picture, rank, badges, counts, follows, Premium status and public visits. Private visits are shown only to you, but they count towards the totals and badges on your profile. Someone who saw a visit while it was public may have kept its photos, or a link to them that works until you remove the photo.',
      },
      location: {
        heading: 'Location',
        body: 'Your position is used while the app is open to find places near you. The surrounding area is sent in those searches and is not kept with your account. Position data is removed from photos before they are uploaded.',
      },
      others: {
        heading: 'Other services',
        body: 'Google Maps draws the map and Wikipedia supplies histories; each sees your phone’s network address when it does. There is no advertising or tracking, and we don’t sell your data.',
      },
      control: {
        heading: 'Export and deletion',
        body: 'Export your journal or delete your account in Settings. Deletion is complete within 30 days. Only a record that it was requested remains, and any places added to the catalogue at your request, without your name.',
      },
      contact: { heading: 'Contact', body: '{{supportEmail}}' },
    },
  },
  credits: {
    title: 'Data credits',
    sections: {
      openStreetMap: {
        heading: 'OpenStreetMap',
        body: '© OpenStreetMap contributors, ODbL 1.0. The catalogue of places and routes is offered under the same licence.',
      },
      wikimedia: { heading: 'Wikidata and Wikipedia', body: 'Wikidata (CC0) and Wikipedia (CC BY-SA 4.0).' },
      sevenGods: {
        heading: 'Seven Lucky Gods',
        body: 'Sites in Tokyo and Kanagawa: midoriit/7fukujin (CC BY).',
      },
      addresses: {
        heading: 'Towns and municipalities',
        body: 'Town coordinates: Geolonia japanese-addresses (CC BY 4.0). Municipalities: 国土数値情報 (Ministry of Land, Infrastructure, Transport and Tourism). Readings: Japan Post postal code data.',
      },
      outlines: { heading: 'Prefecture outlines', body: 'Natural Earth (public domain).' },
      lettering: {
        heading: 'Seal lettering',
        body: 'Yuji Syuku, © The Yuji Project Authors (SIL Open Font License 1.1).',
      },
      accuracy: {
        heading: 'About the catalogue',
        body: 'It was compiled by an AI model from these sources, which also wrote the route descriptions and most readings and English names. Tell us about a mistake: {{supportEmail}}',
      },
    },
  },
};
