/** Codes of US, Canadian and Australian states, and of countries that are usually abbreviated. */
export const REGION_CODES = `
  AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC
  ND OH OK OR PA PR RI SC SD TN TX UT VT VA WA WV WI WY AB BC MB NB NL NS ON PE QC SK NSW VIC QLD TAS
  ACT US USA UK GB UAE NZ FR CH IE ES SE AU SG JP BR
`;

export const REGION_NAMES = `
  Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Delaware, Florida, Georgia,
  Hawaii, Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts,
  Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska, Nevada, New Hampshire, New Jersey,
  New Mexico, New York, North Carolina, North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania,
  Rhode Island, South Carolina, South Dakota, Tennessee, Texas, Utah, Vermont, Virginia, Washington,
  West Virginia, Wisconsin, Wyoming, Alberta, British Columbia, Manitoba, Nova Scotia, Ontario, Quebec,
  Saskatchewan, New South Wales, Queensland, Victoria, Karnataka, Maharashtra, Tamil Nadu, Telangana,
  Kerala, Gujarat, Punjab, Uttar Pradesh, Kent, Surrey, Essex, Devon, Yorkshire, West Yorkshire,
  Afghanistan, Albania, Algeria, Argentina, Armenia, Australia, Austria, Azerbaijan, Bahrain,
  Bangladesh, Belarus, Belgium, Bolivia, Bosnia and Herzegovina, Botswana, Brasil, Brazil, Bulgaria,
  Cambodia, Cameroon, Canada, Chile, China, Colombia, Costa Rica, Croatia, Cuba, Cyprus, Czechia,
  Czech Republic, Denmark, Deutschland, Dominican Republic, Ecuador, Egypt, El Salvador, England, España,
  Estonia, Ethiopia, Finland, France, Germany, Ghana, Greece, Guatemala, Honduras, Hong Kong, Hungary,
  Iceland, India, Indonesia, Iran, Iraq, Ireland, Israel, Italia, Italy, Jamaica, Japan, Jordan,
  Kazakhstan, Kenya, Korea, Kuwait, Latvia, Lebanon, Lithuania, Luxembourg, Malaysia, Malta, Mauritius,
  Mexico, Moldova, Morocco, Myanmar, Namibia, Nepal, Netherlands, The Netherlands, New Zealand, Nigeria,
  Northern Ireland, North Macedonia, Norway, Oman, Pakistan, Panama, Paraguay, Peru, Philippines,
  Poland, Polska, Portugal, Qatar, Romania, Russia, Rwanda, Saudi Arabia, Scotland, Senegal, Serbia,
  Singapore, Slovakia, Slovenia, South Africa, South Korea, S.Korea, Republic of Korea,
  Spain, Sri Lanka, Sweden, Switzerland,
  Taiwan, Tanzania, Thailand, Tunisia, Turkey, Türkiye, Uganda, Ukraine, United Arab Emirates,
  United Kingdom, United States, United States of America, Uruguay, Uzbekistan, Venezuela, Vietnam,
  Wales, Zambia, Zimbabwe
`;

/** Cities that are often written without their region. */
export const CITY_NAMES = `
  Aberdeen, Abu Dhabi, Abuja, Accra, Adelaide, Ahmedabad, Amsterdam, Ankara, Antwerp, Athens, Atlanta,
  Auckland, Austin, Baltimore, Bangalore, Bangkok, Barcelona, Basel, Bath, Bay Area, Beijing, Belfast,
  Belgrade, Bengaluru, Berlin, Bern, Bilbao, Birmingham, Bogotá, Bologna, Bordeaux, Boston, Bradford,
  Bratislava, Brighton, Brisbane, Bristol, Brooklyn, Brussels, Bucharest, Budapest, Buenos Aires, Cairo,
  Calgary, Cambridge, Canberra, Cape Town, Cardiff, Casablanca, Charlotte, Chennai, Chicago,
  Christchurch, Cincinnati, Cleveland, Cologne, Colombo, Columbus, Copenhagen, Cork, Coventry, Dallas,
  Delhi, Denver, Derby, Detroit, Dhaka, Doha, Dresden, Dubai, Dublin, Dundee, Durban, Durham, Düsseldorf,
  Edinburgh, Edmonton, Eindhoven, Exeter, Florence, Frankfurt, Galway, Gdańsk, Geneva, Glasgow,
  Gothenburg, Guadalajara, Gurgaon, Gurugram, Halifax, Hamburg, Hanoi, Helsinki, Ho Chi Minh City,
  Houston, Hull, Hyderabad, Indianapolis, Islamabad, Istanbul, Jaipur, Jakarta, Johannesburg, Kampala,
  Karachi, Kathmandu, Kharkiv, Kolkata, Köln, Kraków, Kuala Lumpur, Kyiv, Lagos, Lahore, Las Vegas,
  Lausanne, Leeds, Leicester, Leipzig, Lille, Lima, Lisboa, Lisbon, Liverpool, Ljubljana, London,
  Los Angeles, Lviv, Lyon, Madrid, Málaga, Manchester, Manila, Marseille, Medellín, Melbourne,
  Mexico City, Miami, Milan, Milano, Milton Keynes, Minneapolis, Montreal, Moscow, Mountain View,
  Mumbai, München, Munich, Nairobi, Nantes, Naples, Nashville, Newcastle, Newcastle upon Tyne, New Delhi,
  New Orleans, New York City, Noida, Norwich, Nottingham, NYC, Oakland, Orlando, Osaka, Oslo, Ottawa,
  Oxford, Palo Alto, Paris, Perth, Philadelphia, Phoenix, Pittsburgh, Plymouth, Portland, Porto,
  Portsmouth, Poznań, Prague, Pretoria, Pune, Raleigh, Reading, Riga, Rio de Janeiro, Riyadh, Roma, Rome,
  Rotterdam, Sacramento, Salt Lake City, San Antonio, San Diego, San Francisco, San Francisco Bay Area,
  San Jose, Santiago, São Paulo, Seattle, Seoul, Sevilla, Seville, Shanghai, Sheffield, Shenzhen, Sofia,
  Southampton, Stockholm, Stuttgart, Swansea, Sydney, Taipei, Tallinn, Tampa, Tehran, Tel Aviv,
  The Hague, Tokyo, Toronto, Toulouse, Turin, Utrecht, Valencia, Vancouver, Vienna, Vilnius, Warsaw,
  Warszawa, Washington DC, Wellington, Wien, Winnipeg, Wrocław, York, Zagreb, Zurich
`;
