{% url "admin:evidence" upload.pk as photo_url %}
<section class="panel">
  <h2>{{ upload }}</h2>
  <a href="{{ photo_url }}" target="_blank"><img src="{{ photo_url }}" alt="{{ upload }}" /></a>
</section>
