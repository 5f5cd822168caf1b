export const PRIVACY_POLICY_SECTIONS = [
  {
    heading: 'Kısaca',
    text: 'Yazıyor’da hesap açmazsınız. Verilerinizi toplayan bir sunucumuz yoktur; ne okuduğunuzu biz görmeyiz.',
  },
  {
    heading: 'Cihazınızda saklananlar',
    text: 'Favorileriniz, eklediğiniz ve gizlediğiniz gazeteler, kaydettiğiniz haberler, sessize aldığınız kelimeler, ayarlarınız ve indirilen başlıklar cihazınızda saklanır. Akışı sıralamak için her gazeteden kaç haber açtığınız, başlıkları soluk göstermek için de son açtığınız haberlerin izi tutulur. Uygulamayı kaldırdığınızda bunlar cihazdan silinir.',
  },
  {
    heading: 'Gazetelerin gördükleri',
    text: 'Başlıklar, fotoğraflar ve logolar doğrudan gazetelerin gösterdiği sunuculardan indirilir; bu sunucular IP adresinizi görür. Başlık isteklerinde çerez gönderilmez. Bir haberi açtığınızda gazetenin kendi sayfası yüklenir. Bu sayfa kendi çerezlerini kullanabilir, reklam gösterebilir ve gazetenin gizlilik politikasına tabidir.',
  },
  {
    heading: 'Gazete listesi',
    text: 'Güncel gazete listesi günde en fazla bir kez indirilir. Listeyi barındıran sunucu IP adresinizi görür; isteğe sizinle ilgili başka bir bilgi eklenmez.',
  },
  {
    heading: 'Kullanım istatistikleri',
    text: 'Siz açmadıkça kapalıdır. Açıkken, “Okuma özetim” için son yedi günde hangi gazeteden ne zaman haber açtığınız cihazınızda tutulur. Kapattığınızda bu kayıtlar silinir.',
  },
  {
    heading: 'Hata tanılama',
    text: 'Siz açmadıkça kapalıdır. Açıkken son yüz hata cihazınızda tutulur ve en yenileri geri bildirim e-postanıza eklenir. Göndermeden önce bunları görebilir ve silebilirsiniz. Kapattığınızda kayıtlar silinir.',
  },
  {
    heading: 'Reklamlar',
    text: 'Bu sürüm bir reklam ağına bağlı değildir. Reklam gösterildiğinde bu, en az beş haberden sonra ve on dakikada en fazla bir kez olur. “Kişisel reklamlar” kapalıyken reklamlar kişiye özel olmaz ve Android’de haber sayfalarındaki üçüncü taraf çerezleri engellenir. iPhone ve iPad’de bu çerezleri sistem yönetir.',
  },
  {
    heading: 'Yedekler',
    text: 'Yedek dosyası şifrelenmez ve yalnızca sizin seçtiğiniz yere gönderilir. Android, telefon yedeklemeniz açıksa uygulama verilerini kendi yedeğine ekleyebilir.',
  },
  {
    heading: 'İletişim',
    text: 'Sorularınızı Ayarlar’daki “Geri bildirim” ile iletebilirsiniz. E-postayı siz göndermedikçe bize hiçbir şey ulaşmaz.',
  },
];
