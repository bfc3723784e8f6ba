/**
 * The alternate names in GeoNames that are common in German, English, Bosnian or Turkish, or are the
 * city's own. GeoNames does not tag them by language, so this selection is model-labelled.
 */
export const COMMON_ALIASES = new Set(
  `Addis Abeba, Alger, Algier, Alma-Ata, Antwerp, Aschgabat, Astana, Bagdad, Baghdad,
  Bangalore, Basra, Bejrut, Bengasi, Bischkek, Bombay, Bozen, Breslau, Bruges, Brügge, Brünn, Calcutta,
  Canton, Chartum, Chittagong, Ciudad de México, Damaskus, Danzig, Daressalam, Den Haag, Dimashq,
  Dschibuti, Dschidda, Duschanbe, Džeda, Eriwan, Fez, Firenze, Florenz, Genova, Genua, Ghent,
  Gizeh, Gothenburg, Guatemala-Stadt, Halab, Halep, Havanna, Ho-Chi-Minh-Stadt, Hongkong, Jedda, Jiddah,
  Kahire, Kairo, Kalkutta, Kanton, Kapstadt, Karatschi, Kattowitz, Kerbela, Krakau, Kudüs, Kuwait-Stadt,
  La Habana, Lemberg, Lüttich, Madras, Marrakech, Marrakesch, Maschhad, Maskat, Mexiko-Stadt, Mogadischu,
  Mossul, Mülhausen, Napoli, Napulj, Neapel, Neu-Delhi, New York, Nikosia, Nizza, Padua, Peking,
  Peschawar, Pjöngjang, Plzeň, Posen, Rangoon, Rangun, Saigon, Saloniki, Schanghai, Schiras,
  Selanik, Seville, Singapur, Solun, Stettin, Straßburg, Tanger, Taschkent, Teheran, Temeswar,
  Tiflis, Trablus, Triest, Tripolis, Trst, Torino, Täbris, Ulaanbaatar`.split(/,\s+/),
);
