export const HELP_SECTIONS = [
  {
    label: 'HABER AKIŞI',
    topics: [
      {
        question: 'Haberler hangi sırayla gösterilir?',
        answer:
          'Önce favorileriniz, belirlediğiniz sırayla gelir. Ardından en çok okuduğunuz gazeteler, sonra da diğerleri en yeniden eskiye doğru sıralanır. Akışta her gazetenin en yeni üç başlığı yer alır.',
      },
      {
        question: 'Akış ne zaman yenilenir?',
        answer:
          'Uygulamaya döndüğünüzde son yenilemenin üzerinden beş dakika geçmişse kendiliğinden yenilenir. Listeyi aşağı çekerek de yenileyebilirsiniz. Siz okurken gelen başlıklar “yeni haber” düğmesinin ardında bekler.',
      },
      {
        question: 'İnternet yokken okuyabilir miyim?',
        answer:
          'Son indirilen başlıklar cihazınızda saklanır; çevrimdışıyken bunları okuyabilir ve içlerinde arama yapabilirsiniz. Haberin tamamı gazetenin kendi sayfasında açıldığı için bağlantı gerektirir.',
      },
      {
        question: '“5 gazete yazıyor” ne demek?',
        answer:
          'Aynı olayı yazan gazetelerin sayısıdır. Dokunduğunuzda her gazetenin başlığını zaman sırasıyla görürsünüz. Öne Çıkanlar, son 24 saatin en çok yazılan haberlerini sıralar. Eşleştirme başlıklardaki kelimelere bakılarak cihazınızda yapılır ve zaman zaman yanılabilir.',
      },
      {
        question: 'Bir haberi nasıl kaydederim?',
        answer:
          'Başlığa basılı tutup “Kaydet”i seçin veya haberin üstündeki yer imi simgesine dokunun. Kaydettikleriniz, akıştan düşseler de Son Dakika ekranındaki yer imi düğmesinde durur. Listeden çıkarmak için başlığa yeniden basılı tutun.',
      },
      {
        question: 'Başlıklarda nasıl arama yaparım?',
        answer:
          'Son Dakika ekranındaki büyütece dokunun. Büyük-küçük harf ve Türkçe karakter farkı gözetilmez: “ISIK” yazarak “ışık” geçen başlıkları bulabilirsiniz.',
      },
      {
        question: 'Bazı başlıklar neden soluk?',
        answer: 'Daha önce açtığınız haberler, yenilerini kolayca seçebilmeniz için soluk gösterilir.',
      },
      {
        question: 'Bir konuyu veya gazeteyi nasıl gizlerim?',
        answer:
          'Konular için Ayarlar’da “Sessize alınan kelimeler”i kullanın. Bir gazeteyi gizlemek için gazetenin sayfasında “Akışta gizle”yi açın. Gizlenenler akışta, Öne Çıkanlar’da ve ana ekran aracında görünmez.',
      },
    ],
  },
  {
    label: 'GAZETELER',
    topics: [
      {
        question: 'Favorilerimi nasıl sıralarım?',
        answer:
          'Gazeteler sekmesinde yıldıza dokunarak favori ekleyin. Sıralama “Özel” iken favorileri sağdaki tutamaçtan sürükleyebilirsiniz.',
      },
      {
        question: 'Listede olmayan bir gazeteyi nasıl eklerim?',
        answer:
          'Gazeteler sekmesinde artı düğmesine dokunup gazetenin adını ve web adresini yazın. RSS adresini bilmiyorsanız boş bırakıp “Akışı dene”ye dokunun; site duyuruyorsa adres kendiliğinden bulunur.',
      },
      {
        question: 'Bir gazetenin haberleri neden gelmiyor?',
        answer:
          'Gazetenin sayfasında akışın en son ne zaman çalıştığını ve sorunun nedenini görebilirsiniz. Yanıt vermeyen gazeteler bir süre atlanır; listeyi aşağı çektiğinizde hepsi yeniden denenir.',
      },
    ],
  },
  {
    label: 'ANA EKRAN ARACI VE VERİLERİNİZ',
    topics: [
      {
        question: 'Ana ekran aracını (widget) nasıl eklerim?',
        answer:
          'Ana ekranda boş bir yere basılı tutun, araç listesinden Yazıyor’u ve istediğiniz boyutu seçin. Araç yarım saatte bir yenilenmek ister, ancak zamanına telefonunuz karar verir. Köşedeki saat, son güncellemeyi gösterir.',
      },
      {
        question: 'Mobil veri kullanımını nasıl azaltırım?',
        answer:
          'Her gazeteden yalnızca ilk on başlık indirilir. Ayarlar’da “Fotoğraflar yalnızca Wi-Fi’da” seçeneğini açarsanız mobil veride listeler fotoğrafsız gösterilir.',
      },
      {
        question: 'Ayarlarımı yeni telefonuma nasıl taşırım?',
        answer:
          'Ayarlar’da “Yedekle”ye dokunup dosyayı saklayın, yeni telefonda “Yedekten geri yükle” ile açın. Yedek; favorilerinizi, eklediğiniz ve gizlediğiniz gazeteleri, kaydettiğiniz haberleri, sessize aldığınız kelimeleri ve ayarlarınızı taşır. iPhone’un kendi yedeği bu verileri içermez.',
      },
    ],
  },
];
