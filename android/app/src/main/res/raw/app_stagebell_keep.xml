<!-- JavaScript asks for these by name, so a resource shrinker sees no use of them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*,@drawable/ic_notification" />
